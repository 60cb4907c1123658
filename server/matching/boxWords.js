/** What boxes or shops' software say of a product, and the registers omit: `[name and form, words, strength]`. */
const ON_THE_BOX = [
  [/^strepsils intensive\|lozenge/, 'мед лимон'],
  [/^nurofen junior .*suspension/, 'форте'],
  [/^voltaren .*gel$/, 'емулгел'],
  [/^(voltaren emulgel.*|almiral)\|gel$/, '', '1%'],
  [/^voltaren forte\|/, 'часа', '12'],
  [/^voltaren forte\|/, '', '2%'],
  [/^voltaren\|.*plaster/, 'часа', '24'],
  [/^analgin chin\|/, '', '200 mg/50 mg'],
  [/^coldrex maxgrip berry/, 'ментол'],
  [/^efisol\|/, '', '250 mg'],
  [/^spasmalgon\|.*injection/, '', '2%'],
  [/^xylorhin\|/, '', '0.05%'],
  [/^braunol\|/, '', '2000'],
  [/^lidocain-egis\|.*spray/, '', '10%'],
  [/^gaviscon (cool|peppermint|liquid)/, 'ментол мента'],
  [/^acc.*powder/, 'гореща напитка акут'],
  [/^(acc|lorano)\|/, 'акут лонг'],
  [/^tantum verde .*lozenge/, 'р'],
  [/^neo-angin/, 'n'],
  [/^brufen retard/, 'sr'],
  [/^tylol hot d\|/, 'без захар'],
  [/^theraflu max grip/, 'горски плодове'],
  [/^theraflu cold and flu/, 'екстра'],
  [/^gripex hot/, 'актив'],
];

export const boxTextOf = ({ name, form }) => {
  const rows = ON_THE_BOX.filter(([pattern]) =>
    pattern.test(`${name}|${form}`.toLowerCase()),
  );
  return {
    words: rows.map(([, words]) => words),
    strengths: rows.flatMap(([, , strength]) => strength ?? []),
  };
};
