/** Names in English, French and Arabic. A bar separates spellings of one name. */
export type Names = readonly [english: string, french: string, arabic: string];

/** Groups of ingredients to which one allergy is assumed to apply. */
export const DRUG_CLASSES = {
  penicillins: ['penicillin|PCN', 'pénicilline', 'بنسلين|بنسيلين|بنيسيلين'],
  cephalosporins: ['cephalosporin', 'céphalosporine', 'سيفالوسبورين'],
  betaLactams: ['beta-lactam|betalactam', 'bêta-lactamine|bêtalactamine', 'بيتا لاكتام'],
  macrolides: ['macrolide', 'macrolide', 'ماكروليد'],
  quinolones: ['quinolone|fluoroquinolone', 'quinolone', 'كينولون'],
  tetracyclines: ['tetracycline', 'tétracycline|cycline', 'تتراسيكلين'],
  sulfonamides: ['sulfonamide|sulphonamide|sulfa|sulpha', 'sulfamide', 'سلفوناميد|سلفا'],
  nsaids: [
    'NSAID|anti-inflammatory|anti-inflammatories',
    'AINS|anti-inflammatoire',
    'مضادات الالتهاب',
  ],
  opioids: ['opioid|opiate', 'opioïde|opiacé|morphinique', 'أفيون|أفيونية'],
  aceInhibitors: ['ACE inhibitor|ACEI', 'IEC', 'مثبطات الإنزيم المحول'],
  sartans: ['sartan|ARB', 'sartan|ARA2|ARA II', 'سارتان'],
  betaBlockers: ['beta-blocker|betablocker', 'bêta-bloquant|bêtabloquant', 'حاصرات بيتا'],
  calciumBlockers: ['calcium channel blocker', 'inhibiteur calcique', 'حاصرات الكالسيوم'],
  loopDiuretics: ['loop diuretic', 'diurétique de l’anse', 'مدرات العروة'],
  thiazides: ['thiazide', 'thiazidique', 'ثيازيد'],
  statins: ['statin', 'statine', 'ستاتين'],
  heparins: ['heparin', 'héparine|HBPM', 'هيبارين'],
  sulfonylureas: ['sulfonylurea', 'sulfonylurée', 'سلفونيل يوريا'],
  protonPumpInhibitors: ['proton pump inhibitor|PPI', 'IPP', 'مثبطات مضخة البروتون'],
  benzodiazepines: ['benzodiazepine', 'benzodiazépine', 'بنزوديازيبين'],
  ssris: ['SSRI', 'ISRS', 'مثبطات استرداد السيروتونين'],
  bisphosphonates: ['bisphosphonate', 'biphosphonate', 'بيسفوسفونات'],
  corticosteroids: ['corticosteroid|steroid|cortisone', 'corticoïde', 'كورتيزون|ستيرويد'],
} as const satisfies Record<string, Names>;

export type DrugClass = keyof typeof DRUG_CLASSES;

/** An allergy to the first class also warns of every ingredient in the second. */
export const CROSS_REACTIONS: Partial<Record<DrugClass, DrugClass>> = {
  penicillins: 'betaLactams',
  cephalosporins: 'betaLactams',
};
