/**
 * Words that stand for each other in any name, a group to a line or between semicolons. One form of
 * a word covers its other endings. Short forms after `<` may also mean something else.
 */
export const SYNONYMS = `
  hemoglobin хемоглобин hb hgb хб хгб
  erythrocyte еритроцити rbc ery erys er ер еритр
  leukocyte leucocyte левкоцити wbc leu leuk leuc левк
  platelet thrombocyte тромбоцити plt plts thr < tr тр тромб
  reticulocyte ретикулоцити retic rtc; neutrophil неутрофили neutrophilic
  lymphocyte лимфоцити lymph lymf limf lym лимф; monocyte моноцити mono моно; granulocyte гранулоцити gran grans
  eosinophil еозинофили eosinophilic; basophil базофили basophilic
  hematocrit хематокрит hct htc hkt
  mean average среден < ср avg; volume обем vol < об
  cell cells клетки клетъчен cellular corpuscles corpuscular корпускуларен телца
  content съдържание количество amount < съд
  concentration концентрация conc конц
  distribution разпределение dist; width ширина широчина < шир
  variation вариация вариационен дисперсия вариабилност variability хетерогенност heterogeneity
  anisocytosis анизоцитоза; deviation отклонение; standard стандартно
  large големи голям едри; immature незрели < imm; nucleated ядрени ядросъдържащи
  atypical атипични; red червени; white бели; reactive реактивен
  time време < вр; prothrombin протромбин; thrombin тромбин
  thromboplastin тромбопластин; partial парциално частично; activated активирано < акт
  bleeding кървене кръвотечение; clotting съсирване coagulation коагулация
  activity активност; active активен; factor фактор; index индекс
  ratio съотношение отношение коефициент coefficient
  glucose глюкоза glu gluc glc гликемия glycemia; blood кръв кръвна кръвта < кр
  glycated гликиран glycosylated гликозилиран гликолизиран
  minute минута min мин mins; hour hours час часа hr hrs < h ч
  load натоварване обременяване loading; after след post; ogtt огтт ottg gtt
  fasting гладно базален basal baseline изходна; insulin инсулин; resistance резистентност
  cholesterol холестерол холестерин chol хол cho
  lipoprotein липопротеин; apolipoprotein аполипопротеин apo апо; density плътност
  high висока; low ниска; very много; non нон < не без
  hdl хдл лвп; ldl лдл лнп; vldl влдл лмнп
  bilirubin билирубин bil bili бил; direct директен пряк < dir дир
  indirect индиректен непряк < ind инд; conjugated конюгиран свързан
  unconjugated неконюгиран несвързан; total общ обща общо общи тотален tot < о
  aspartate аспартат; alanine аланин
  aminotransferase аминотрансфераза transaminase трансаминаза
  glutamyl глутамил; transferase трансфераза transpeptidase транспептидаза
  alkaline алкална alk алк; phosphatase фосфатаза
  lactate лактат lactic; dehydrogenase дехидрогеназа
  amylase амилаза amy amyl; pancreatic панкреатична панкреасна
  protein протеин белтък белтъци prot; albumin албумин; globulin глобулин; fraction фракция
  alpha алфа alfa; beta бета; gamma гама gama
  creatinine креатинин crea creat креат; clearance клирънс клиранс клирианс
  acid acids киселина acidum < кис ac к; uric uricum пикочна < пик; urea ureum урея уреен уреята; nitrogen азот
  glomerular гломерулна гломеруларна; filtration филтрация; rate скорост
  calcium калций ca; ionised ionized йонизиран йонен ion ionic
  inorganic неорганичен; phosphate фосфат фосфор phosphorus
  iron желязо fe ferrum; binding свързващ свързване; capacity капацитет способност
  unsaturated ненаситен латентен latent; transferrin трансферин
  saturation сатурация насищане наситеност sat; receptor рецептор; soluble разтворим
  oxygen кислород; pressure налягане
  vitamin витамин vit вит; hydroxy хидрокси oh; dihydroxy дихидрокси
  method метод; hormone хормон; stimulating стимулиращ
  thyroid тиреоиден тироиден тиреоидо тирео тиро thyro щитовидна
  thyroxine тироксин; triiodothyronine трийодтиронин трийодотиронин
  free свободен < св; reverse обратен реверсивен
  anti анти antibody антитела антитяло автоантитела autoantibody ab < at ат
  antigen антиген ag; peroxidase пероксидаза; microsomal микрозомални
  thyroglobulin тиреоглобулин тироглобулин; tpo тпо
  testosterone тестостерон testo; progesterone прогестерон; estradiol oestradiol естрадиол
  sulfate sulphate сулфат; human човешки; chorionic хорионен хорион; gonadotropin гонадотропин
  hcg чхг хчг; growth растежен растежа; peptide пептид; natriuretic натриуретичен
  hs високочувствителен ултрасензитивен ultrasensitive sensitive sensitivity
  crp црп срп; immunoglobulin имуноглобулин; complement комплемент; hepatitis хепатит
  rheumatoid ревматоиден ревма rheuma; ccp ццп; dna днк; surface повърхностен
  transglutaminase трансглутаминаза ttg; titer titre титър
  creatine креатин; kinase киназа фосфокиназа phosphokinase; mb мб; mass маса
  ck cpk кфк кк креатинкиназа креатинфосфокиназа
  troponin тропонин; cardiac сърдечен
  psa пса; prostate prostatic простатен простато; specific специфичен
  b < б; d < д; c < ц; g < г
`;
