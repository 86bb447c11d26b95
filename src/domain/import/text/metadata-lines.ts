import { endsWithColon } from './line-shape';
import { createExactPattern, createPrefixPattern } from './phrase-pattern';
import { findLabelSection } from './section-headings';
import type { TextLine } from './text-line';

const SERVINGS_LABEL =
  'serves|servings?|yields?|makes|feeds|portions|portionen|personen|ergibt|personnes|raciones|porciones|comensales|porzioni|dosi(?: per)?|rendimento|rende|porcoes|porties|aantal personen';
const SERVINGS_NOUN =
  'servings?|portions?|people|persons?|portionen|personen|personnes?|parts|personas?|raciones|porciones|persone|porzioni|pessoas|porcoes|porties';
const TIME_LABEL = [
  '(?:prep|preparation|cook|cooking|bake|baking|total|active|inactive|additional|rest|resting|chill|chilling|rise|wait|waiting) time',
  '(?:arbeits|zubereitungs|vorbereitungs|koch|back|ruhe|gesamt)zeit',
  '(?:temps|tiempo|tempo) (?:d[ei] [a-z]+|totale?)',
  '(?:bereidings|voorbereidings|kook|oven|bak)tijd',
].join('|');
const SHORT_TIME_LABEL = 'prep|preparation|total|time|ready in|cuisson|preparazione|cottura|zubereitung';
const NUTRIENT_LABEL =
  'calories|kcal|energy|protein|carbs|carbohydrates?|(?:total |saturated )?fat|fib(?:er|re)|sodium|cholesterol|kalorien|calorias|calorie|calorieen';
const APPROXIMATION = '(?:about |around |approx |approximately |up to |ca )?';

const SERVINGS_LINE = createExactPattern([
  `(?:${SERVINGS_LABEL}) ${APPROXIMATION}(?:\\d+|one|two|three|four|five|six|eight|ten|twelve)(?: \\S+){0,8}`,
  `(?:(?:for|fur|pour|para|per|voor|serve) )?${APPROXIMATION}\\d+(?: (?:to |bis |a )?\\d+)? (?:${SERVINGS_NOUN})`,
]);
const VALUE_LABEL = createExactPattern([SERVINGS_LABEL, TIME_LABEL, SHORT_TIME_LABEL, 'cook|calories']);
const TIME_LINE = createPrefixPattern([
  `(?:${TIME_LABEL}) ${APPROXIMATION}\\d+`,
  `(?:${SHORT_TIME_LABEL}) ${APPROXIMATION}(?:\\d+ ){1,3}(?:h|hrs?|hours?|m|min[a-z]*)`,
]);
const NUTRITION_LINE = createPrefixPattern([
  `(?:${NUTRIENT_LABEL})(?: \\d+){1,2}(?: m?g| grams| k?cal| kj|$)`,
  '\\d+ (?:kcal|calories)',
  'nutrition|nutritional (?:info|information|values?)|(?:calories )?per serving|nahrwerte',
]);
const LABELED_LINE =
  /^(?:(?:from|to|cc|date|sent|subject|von|an|betreff|objet|asunto|oggetto|assunto|onderwerp|author|source|course|cuisine|category|keywords?|tags|difficulty|servings|yield) ?: ?\S|cook ?: ?\d|method: [a-z-]+$)/i;
const CREDIT_LINE = createPrefixPattern([
  '(?:recipe|adapted|inspired|taken|written|photos?) (?:by|from)',
  'published|updated|posted',
]);
const BYLINE = /^by(?: \S+){1,3}(?<![.,])$/i;
const STORAGE_REMARK = createPrefixPattern([
  '(?:it |this )?(?:keeps|freezes)|(?:they|these|will) (?:keep|freeze)',
]);
const PAGE_CONTROL = createExactPattern([
  '(?:(?:(?:jump|skip) to(?: main)? (?:recipe|video|content)|(?:print|pin|save|share|rate)(?: this)?(?: recipe)?) ?){1,5}',
  '(?:scale )?(?:(?:\\d+ ){1,2}x ?){2,4}',
  'us customary(?: metric)?|(?:us )?metric|cook mode(?: .*)?|(?:prevent|keep) (?:your )?screen .*',
  '(?:amount|quantity) ingredients?|ingredients? (?:amount|quantity)',
  'advertisement|home(?: .*)? recipes(?: .*)?|add to shopping list|[\\d ]+(?:from \\d+ )?(?:votes?|reviews|ratings)',
]);
// At most a name follows before the punctuation, so that "Hello Dolly Bars" is not a greeting.
const GREETING =
  /^(?:hi|hiya|hello|hey|dear|hallo|lieber?|bonjour|salut|coucou|hola|ciao|ol[aá]|oi|hoi)(?:(?: \S+){0,2} ?[,!.]|(?: \S+)?$)/i;
const MESSAGE_PHRASE = createPrefixPattern([
  '(?:sure|ok|okay|yes|yep|of course|no problem)$',
  '(?:\\S+ ){0,3}(?:heres|here is|here it is|here you go)(?: .*)? recipe',
  'here you go|(?:can|could) you send|(?:begin )?forwarded message|original message|on .* wrote$',
]);
const SIGN_OFF = createExactPattern([
  '(?:(?:lots of|much|with|all my) )?love(?: you)?(?: \\S+)?(?: x+)?',
  '(?:(?:best|kind|warm) )?regards|best(?: wishes)?|cheers|thanks|thank you|hugs|x+|xoxo',
  'sent from .*|let me know .*|hope (?:you|this|it) .*',
  '(?:liebe|viele) grusse|bisous|cordialement|saludos|un abrazo|un abbraccio|beijos|groetjes',
]);
const URL_LINE = /^(?:\S+ ){0,4}\(?(?:https?:\/\/|www\.)\S+$/i;
const HASHTAG_LINE = /^#\p{L}\S* #/u;

const KEY_PATTERNS = [SERVINGS_LINE, TIME_LINE, NUTRITION_LINE, CREDIT_LINE, PAGE_CONTROL];

/** True for the phrase key of "Serves 4", "Yield: 12 muffins" or "Für 4 Personen". */
export function isServingsPhrase(key: string): boolean {
  return SERVINGS_LINE.test(key);
}

/** True for a label such as "Prep Time", whose value a copied page puts on the next line. */
export function isValueLabel(line: TextLine): boolean {
  return VALUE_LABEL.test(line.key);
}

/** True for the closing words of a message. The lines after them are the signature. */
export function isSignOff(line: TextLine): boolean {
  return line.listKind === null && SIGN_OFF.test(line.key);
}

/** True for a line about the recipe, the page or the message, which is never an ingredient or a step. */
export function isMetadataLine(line: TextLine): boolean {
  if (line.listKind === 'number') return false;
  if (line.isImage || LABELED_LINE.test(line.text)) return true;
  if (KEY_PATTERNS.some((pattern) => pattern.test(line.key))) return true;
  if (line.listKind === 'bullet') return false;
  return (
    line.key === '' ||
    [MESSAGE_PHRASE, STORAGE_REMARK].some((pattern) => pattern.test(line.key)) ||
    [GREETING, BYLINE, HASHTAG_LINE].some((pattern) => pattern.test(line.text)) ||
    (URL_LINE.test(line.text) && !line.hasAmount) ||
    (findLabelSection(line.text) === 'notes' && !endsWithColon(line))
  );
}
