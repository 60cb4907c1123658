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
  [/^acc(?! direct).*powder/, 'гореща напитка акут'],
  [/^(acc|lorano|prospan)\|/, 'акут лонг'],
  [/^tantum verde .*lozenge/, 'р'],
  [/^neo-angin/, 'n'],
  [/^(brufen|voltaren) retard/, 'sr'],
  [/^tylol hot d\|/, 'без захар'],
  [/^theraflu max grip/, 'горски плодове'],
  [/^theraflu cold and flu/, 'екстра'],
  [/^gripex hot/, 'актив'],
  [/^acc syrup/, 'деца череша'],
  [/^fervex adults\|/, 'лимон'],
  [/^smecta\|/, 'портокал ванилия'],
  [/^nalgesin\|/, 's'],
  [/^bronchipret\|.*tablet/, 'тп'],
  [/^mucoplant spitzwegerich/, 'живовляк'],
  [/^otrivin\|/, 'овлажняващ хидратиращ'],
  [/^(deep heat|finalgon)/, 'загряващ'],
  [/^humexgrip/, 'ден нощ'],
  [/^sinecod\|.*tablet/, 'депо depot'],
  [/^okitask/, '', '40 mg'],
  [/^fortrans\|/, '', '74 g'],
];

/** Former and everyday names, which count only when written in full: `[name and form, name]`. */
const ALSO_SOLD_AS = [
  [/^fervex (baby|rapid)\||^fervex children\|/, 'ефералган'],
  [/^fervex vitamin c\|/, 'ефералган витамин c'],
  [/^troxevasin duo\|/, 'индовазин'],
  [/^dulcolax pico\|/, 'гуталакс'],
  [/^allegra\|/, 'телфаст'],
  [/^no-spa max\|/, 'но-шпа форте'],
  [/^linforte\|/, 'линекс форте'],
  [/^ruvexin\|/, 'асперан'],
  [/^aspetax adipharm\|/, 'аспетин'],
  [/^ellaone\|/, 'елауан'],
  [/^arnigel/, 'арнижел'],
  [/^zeel t\|/, 'цел т'],
  [/^myrtol\|/, 'геломиртол'],
  // These went by the brand alone.
  [/^diclac max\|/, 'диклак'],
  [/^mobilat emulgel\|/, 'мобилат'],
  [/^mucoplant anisol\|/, 'анисол'],
  [/^mucoplant spitzwegerich/, 'тайс живовляк'],
  [/^mucoplant cough syrup ivy\|/, 'тайс бръшлян'],
  [/^mucoplant eukalyptus/, 'тайс евкалиптов балсам'],
];

export const boxTextOf = ({ name, form }) => {
  const key = `${name}|${form}`.toLowerCase();
  const rowsOf = table => table.filter(([pattern]) => pattern.test(key));
  const rows = rowsOf(ON_THE_BOX);
  return {
    names: rowsOf(ALSO_SOLD_AS).map(([, other]) => other),
    words: rows.map(([, words]) => words),
    strengths: rows.flatMap(([, , strength]) => strength ?? []),
  };
};
