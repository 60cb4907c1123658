/** Words that a name means the same without, and that our own spellings may leave out. */
export const SMALL_WORDS = `в на и от по за срещу серум серумен серумна серумно серума плазма плазмен
  кръв кръвта венозна капилярна пълна общ обща общо общи тотален брой бр абс абсолютен абсолютни
  процент отн относителен количествено количествен гладно ниво концентрация изчислен изчислена тест
  стойност in of the serum plasma blood whole venous total count abs absolute percent relative
  quantitative fasting level concentration calculated calc test edta`;

/** A segment with one of these tells how the test was done, whatever else it holds. */
export const METHOD_WORDS = `метод method методика формула formula апарат анализатор analyser
  analyzer assay по`;

/** Words of an order or a section, which a name may carry, but which alone on a line are a heading. */
export const HEADING_WORDS = `изследване анализ клинично химични химия биохимия биохимични хематология
  хемостаза коагулограма електролити хормон ензими субстрати липиди имунология серология микроелементи
  пкк дкк кас кга диференциално броене левкограма формула картина показател параметър електрофореза микроскопски
  examination analysis clinical chemistry biochemistry hematology electrolytes hormone lipids cbc fbc
  diff differential electrophoresis microscopy routine result`;

/** What labs print around a test's name: how it was ordered, its sample, method and analyser. */
export const ASIDES = `${HEADING_WORDS}
  определяне измерване дял процентен съдържание качествено скрининг измерен определен оценена апаратно
  автоматично ръчно мануално камерно спешно бърз повторно еднократно чрез със при към спрямо клас тип единици проба
  материал степен determination measurement percentage rel number value quant qualitative screen screening
  measured estimated automated auto manual rapid for by with and against class type units si sample
  specimen score generation ii iii hs plus

  сер ser едта цитратна цитрат хепарин хепаринова артериална хемолизат периферна сутрин сутрешен
  citrate heparin naf fluoride arterial capillary hemolysate morning

  ензимен enzymatic enz кинетичен kinetic колориметричен colorimetric фотометрия фотометричен
  photometry photometric спектрофотометрия турбидиметрия turbidimetry turbidimetric
  имунотурбидиметрия имунотурбидиметричен immunoturbidimetry immunoturbidimetric нефелометрия
  nephelometry хемилуминесценция chemiluminescence електрохемилуминесценция имунохимичен immunoassay
  потенциометрия potentiometry йонселективен селективен електрод electrode кондуктометрия импеданс
  impedance оптичен optical флоуцитометрия поточна цитометрия flow cytometry флуоресцентна
  коагулометрия коагулометричен хромогенен chromogenic латекс latex
  хомогенен homogeneous компенсиран compensated модифициран modified оптимизиран стандартизиран
  буфер buffer хексокиназа hexokinase оксидаза oxidase уреаза urease уриказа uricase биурет biuret
  диазо diazo ферозин ferrozine ferene арсеназо arsenazo молибдат molybdate бромкрезол bromocresol bromcresol зелено green
  jaffe яфе жафе вестергрен westergren панченко clauss клаус friedewald фридевалд
  ise йсе eclia clia cmia elisa elfa eia fia ria meia hplc lc ms icp aas ifcc dgkc idms uv ув hk god
  pod pap chod gpo bcg bcp ocpc nac sls dea amp dpd poct traceable aligned

  roche cobas elecsys integra abbott architect alinity beckman coulter access olympus siemens advia
  centaur atellica immulite dimension sysmex mindray vidas liaison maglumi vitros stago innovance brahms
`;
