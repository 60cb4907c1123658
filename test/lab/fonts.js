import { fileURLToPath } from 'node:url';
import { GlobalFonts } from '@napi-rs/canvas';

const google = (folder, file) =>
  ['400Regular', '700Bold'].map(
    weight => `@expo-google-fonts/${folder}/${weight}/${file}_${weight}.ttf`,
  );

const dejaVu = file =>
  ['', '-Bold'].map(weight => `dejavu-fonts-ttf/ttf/${file}${weight}.ttf`);

const FILES = {
  Lato: ['Regular', 'Bold'].map(
    weight => `../../assets/fonts/Lato-${weight}.ttf`,
  ),
  Arimo: google('arimo', 'Arimo'),
  Tinos: google('tinos', 'Tinos'),
  Cousine: google('cousine', 'Cousine'),
  PTSans: google('pt-sans', 'PTSans'),
  PTSerif: google('pt-serif', 'PTSerif'),
  DejaVuSans: dejaVu('DejaVuSans'),
  DejaVuCondensed: dejaVu('DejaVuSansCondensed'),
  DejaVuSerif: dejaVu('DejaVuSerifCondensed'),
  DejaVuMono: dejaVu('DejaVuSansMono'),
};

for (const [family, files] of Object.entries(FILES)) {
  for (const file of files) {
    GlobalFonts.registerFromPath(
      fileURLToPath(import.meta.resolve(file)),
      family,
    );
  }
}

/** A canvas font. DejaVu supplies the arrows that other families lack. */
export const fontOf = ({ font, size, bold }) =>
  `${bold ? 'bold ' : ''}${size}px ${font}, DejaVuSans`;
