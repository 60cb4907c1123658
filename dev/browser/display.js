import { Dimensions } from 'react-native';
import i18n, { LANGUAGE_NAMES } from '../../src/locales';
import { typeStyles } from '../../src/styles/type';
import { showPanel } from './panels';

const TEXT_SCALES = [1, 1.5, 2];
const TEXT = ':is(div, span, h1, h2)[style*="Lato"]';

const scaled = pixels =>
  `calc(${pixels}px * min(var(--text-scale), var(--most-scale, 9))) !important`;

const RULES = [
  ...Object.values(typeStyles).map(
    ({ fontSize, lineHeight }) =>
      `${TEXT}[style*="font-size: ${fontSize}px"] { font-size: ${scaled(fontSize)}; line-height: ${scaled(lineHeight)} }`,
  ),
  `input, textarea { font-size: ${scaled(typeStyles.body.fontSize)} }`,
].join('\n');

// react-native-web drops the props that limit a text's growth, so they are read from React's tree.
const mostScaleOf = element => {
  const [, own] = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber'),
  );
  for (let fiber = own; fiber; fiber = fiber.return) {
    const props = fiber.memoizedProps;
    if (props?.allowFontScaling === false || props?.maxFontSizeMultiplier) {
      return props.maxFontSizeMultiplier ?? 1;
    }
  }
  return null;
};

const limitTexts = () =>
  document
    .querySelectorAll(`${TEXT}, input, textarea`)
    .forEach(text => text.style.setProperty('--most-scale', mostScaleOf(text)));

/**
 * Stands in for the phone's text size setting, and previews the other language without leaving a screen.
 * Browser tests call `window.setDisplay({textScale, language})`.
 */
export const offerDisplaySettings = () => {
  const sheet = document.head.appendChild(document.createElement('style'));
  const newTexts = new MutationObserver(limitTexts);
  let fontScale = 1;
  Dimensions.addEventListener('change', ({ window }) =>
    Object.assign(window, { fontScale }),
  );

  window.setDisplay = ({ textScale = fontScale, language = i18n.language }) => {
    fontScale = textScale;
    sheet.textContent = `:root { --text-scale: ${textScale} }\n${RULES}`;
    limitTexts();
    newTexts.observe(document.body, { childList: true, subtree: true });
    window.visualViewport.dispatchEvent(new Event('resize'));
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  };

  showPanel('Preview', [
    ...TEXT_SCALES.map(textScale => ({
      title: `Text at ${textScale * 100}%`,
      onPress: () => window.setDisplay({ textScale }),
    })),
    ...Object.entries(LANGUAGE_NAMES).map(([language, title]) => ({
      title,
      onPress: () => window.setDisplay({ language }),
    })),
  ]);
};
