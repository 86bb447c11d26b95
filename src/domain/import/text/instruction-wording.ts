import { createPrefixPattern } from './phrase-pattern';

const ENGLISH_VERBS = `add adjust allow arrange assemble bake baste beat begin blanch blend blitz boil braise break
  bring broil brush bung caramelize carve check chill chop chuck clean coat combine continue cook cool cover crack
  crumble crush cut decorate deglaze dice dip discard dissolve divide do dont drain dredge drizzle drop dump dust eat
  enjoy fill finish flatten flip fold form freeze fry garnish gather get give grab grate grease grill grind halve
  heat insert keep knead ladle lay layer leave let lift line lower make marinate mash measure melt microwave mince
  mix move open pat peel place poach pop portion pour preheat prep prepare press prick process pull pulse puree push put reduce
  refrigerate reheat remove repeat reserve rest return rinse roll rub saute scatter scoop scrape seal sear season
  separate serve set shake shape shred sieve sift simmer skim slice soak soften spoon spread sprinkle squeeze start
  steam steep stir store strain stuff sweat take taste tear thaw throw tip top toss transfer trim turn use wait
  wash weigh whip whisk whizz wipe wrap`;

const ENGLISH_CLAUSE_OPENERS = `after afterwards before carefully finally first gently gradually immediately meanwhile
  next now once slowly then using when while`;

// German often puts the verb last, so its steps are recognized by their leading article or adverb.
const GERMAN_OPENERS = `alles anschliessend backofen danach dann das den die im inzwischen nun ofen zuerst`;
const GERMAN_FINAL_VERB =
  /(?:backen|braten|geben|giessen|heizen|kneten|kochen|lassen|mengen|mischen|ruhren|schalen|schlagen|schneiden|servieren|wurzen)$/;

const FRENCH_VERBS =
  '(?:ajout|assaisonn|beurr|coup|eminc|enfourn|epluch|fouett|incorpor|laiss|lav|melang|prechauff|vers)e[rz]|faire|faites|mettre|mettez|battre|battez|cuire|servir|servez';
const SPANISH_VERBS =
  '(?:agrega|cocina|corta|deja|hornea|mezcla|pela|pica)r?|anad(?:e|ir)|bat(?:e|ir)|(?:pre)?cal(?:ienta|entar)|cocer|freir|frie|pon(?:er)?|sirve|vierte';
const ITALIAN_VERBS =
  '(?:inforna|lascia|mescola|(?:preri)?scalda|taglia|trita|versa|scola)(?:re|te)?|(?:aggiung|cuoc|mett|sbatt)(?:i|ere|ete)|servi(?:re|te)?|uni(?:sci|re|te)';
const PORTUGUESE_VERBS =
  'acrescente|adicione|(?:pre)?aqueca|asse|bata|coloque|corte|cozinhe|deixe|junte|leve|misture|refogue|sirva';
const DUTCH_VERBS = 'bak|breng|doe|giet|klop|kook|laat|meng|roer|schil|serveer|snijd?|verhit|verwarm|voeg';

// These words also start ingredient names ("brown sugar"), so they count only before an object.
const AMBIGUOUS_VERB_PHRASE =
  '(?:brown|butter|cream|dry|flour|juice|oil|roast|salt|toast|warm|zest) (?:the|a|an|your|all|each|in|it|them|together|until|for \\d+)';

const splitWords = (words: string): string => words.split(/\s+/).join('|');

const INSTRUCTION_OPENER = createPrefixPattern([
  // "Squeeze of lemon" and "drizzle of oil" are ingredients.
  `(?:[a-z]+ly |pre )?(?:${splitWords(ENGLISH_VERBS)})(?! of )`,
  splitWords(ENGLISH_CLAUSE_OPENERS),
  '(?:in|into|on|to|with) (?:a|an|another|the)',
  AMBIGUOUS_VERB_PHRASE,
  splitWords(GERMAN_OPENERS),
  FRENCH_VERBS,
  SPANISH_VERBS,
  ITALIAN_VERBS,
  PORTUGUESE_VERBS,
  DUTCH_VERBS,
]);

/** True when the phrase key `key` is worded as a cooking instruction. */
export function isInstruction(key: string): boolean {
  return INSTRUCTION_OPENER.test(key) || GERMAN_FINAL_VERB.test(key);
}
