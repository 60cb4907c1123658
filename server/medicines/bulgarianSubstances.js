import { wordsOf } from '@neven/domain/text/fold';
import { soundOf } from '@neven/domain/text/sound';
import { ingredientsOf } from './substances.js';

// Words that Bulgarian translates rather than respells.
const TRANSLATIONS = new Map(
  `acid киселина, acetylsalicylic ацетилсалицилова, salicylic салицилова, ascorbic аскорбинова, folic фолиева,
  clavulanic клавуланова, valproic валпроева, ursodeoxycholic урсодезоксихолева, thioctic тиоктова, fusidic фузидова,
  hyaluronic хиалуронова, ibandronic ибандронова, alendronic алендронова, zoledronic золедронова, risedronic ризедронова,
  tranexamic транексамова, azelaic азелаинова, boric борна, cromoglicic кромоглицинова, mycophenolic микофенолова,
  sodium натрий, potassium калий, calcium калций, magnesium магнезий, aluminium алуминий, lithium литий, iron желязо,
  iodine йод, silver сребро, oxygen кислород, water вода, caffeine кофеин, charcoal въглен, medicinal медицински,
  hydrogen водороден, oil масло, castor рициново, human човешки, vaccine ваксина, influenza грип, extract екстракт,
  combinations комбинации, combination комбинация, glucose глюкоза, lactulose лактулоза, ichthammol ихтиол,
  tiotropium тиотропий, glycerol глицерол, benzoyl бензоил, ginkgo гинко, valerianae валериана, quinine хинин,
  alfa алфа, beta бета, pranobex пранобекс, dimethyl диметил, alcohol алкохол, dichlorobenzyl дихлоробензилов`
    .split(',')
    .map(pair => pair.trim().split(' ')),
);

// Common substances that no trade name spells out.
const SPELLINGS =
  `метамизол дротаверин псевдоефедрин фенилефрин хлорфенамин фенирамин декстрометорфан кодеин гвайфенезин
  бутамират карбоцистеин ердостеин оксиметазолин нафазолин трамазолин мометазон флутиказон будезонид формотерол салбутамол
  салметерол флурбипрофен бензидамин хлорхексидин амилметакрезол бензокаин симетикон диосмектит макрогол мебеверин домперидон
  нифуроксазид диметинден хлоропирамин фексофенадин левотироксин хидрохлоротиазид индапамид торасемид спиронолактон
  метопролол аценокумарол варфарин семаглутид емпаглифлозин дапаглифлозин инсулин декспантенол троксерутин диосмин хесперидин
  хепарин повидон миконазол кетоконазол нафтифин бенфотиамин пиридоксин тиамин цианокобаламин холекалциферол силимарин
  нимезулид ацеклофенак декскетопрофен напроксен толперизон алпразолам бромазепам клоназепам етанол ментол камфор цинк
  хидрохлорид хлорид сулфат карбонат фосфат цитрат ацетат оксид пероксид бромид лактат етакридин никотин глауцин ефедрин`.split(
    /\s+/,
  );

// International names are built from fixed stems, which Bulgarian respells letter by letter.
const INTERNATIONAL_NAME =
  /^[a-z]{4,}(ine?|ole?|ide?|one|ate|il|[aeo]n|[ae]m|mab|nib|mibe|vir|ast|stat|dopa|limus|rel)$/;
const LETTERS = Object.fromEntries(
  'ph ф,th т,ch х,qu кв,ae е,x кс,y и,w в,j й,a а,b б,c к,d д,e е,f ф,g г,h х,i и,k к,l л,m м,n н,o о,p п,q к,r р,s с,t т,u у,v в,z з'
    .split(',')
    .map(pair => pair.split(' ')),
);

const respell = word =>
  INTERNATIONAL_NAME.test(word) &&
  word
    .replace(/c(?=[eiy])/g, 'ц')
    .replace(/(?<=[aeiouy])s(?=[aeiouy])(?!artan|ul)/g, 'з')
    .replace(/^i(?=o)|(?<=a)i(?=f)/, 'й')
    .replace('pseudo', 'псевдо')
    .replace(/e$/, '')
    .replace(/(.)\1/g, '$1')
    .replace(/[ptc]h|qu|ae|[a-z]/g, letters => LETTERS[letters]);

/**
 * Gives a function that writes a substance in Bulgarian, or null unless every word is known.
 * Trade names such as "Ибупрофен Полфа" teach it most spellings.
 */
export const createSubstanceTranslator = bulgarianNames => {
  const words = [
    ...bulgarianNames
      .flatMap(wordsOf)
      .filter(word => /^[а-я]{5,}$/.test(word))
      .sort(),
    ...SPELLINGS,
  ];
  const spellingBySound = new Map(words.map(word => [soundOf(word), word]));
  const translateWord = word =>
    TRANSLATIONS.get(word) ??
    spellingBySound.get(soundOf(word)) ??
    respell(word);

  return substance => {
    const ingredients = ingredientsOf(substance).map(ingredient =>
      wordsOf(ingredient).map(translateWord),
    );
    const known = ingredients.flat();
    return known.length > 0 && known.every(Boolean)
      ? ingredients
          .map(ingredient =>
            ingredient
              .join(' ')
              .replace(/^(натри|кали|калци|магнези|алумини|лити)й /, '$1ев '),
          )
          .join(', ')
      : null;
  };
};

/** The Bulgarian words of a substance that its Latin sounds would not find. */
export const translatedWordsOf = substance =>
  wordsOf(substance).flatMap(word => TRANSLATIONS.get(word) ?? []);
