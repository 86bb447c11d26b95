import { createExactPattern, createPhraseKey } from './phrase-pattern';
import type { Section, TextLine } from './text-line';

// One entry per language: English, German, French, Spanish, Italian, Portuguese and Dutch.
const SECTION_NAMES: Record<Section, string[]> = {
  ingredients: [
    '(?:the )?ingredients?(?: list| needed)?|(?:what |things )?you(?:ll| will)? need|shopping list',
    'zutaten(?:liste)?|(?:das )?brauchst du|du brauchst|man nehme|einkaufsliste',
    'les ingredients|il (?:vous )?faut',
    'ingredientes|necesitas|necesitaras',
    'ingredienti|occorrente',
    '(?:voce )?vai precisar(?: de)?',
    'ingredienten|benodigdheden|(?:wat|dit) heb je nodig',
  ],
  steps: [
    '(?:the |cooking |recipe )?(?:instructions?|directions?|method|steps)|preparation(?: steps)?|procedure|process|step by step(?: instructions)?|what (?:to|you) do|how to(?: (?:make|cook|prepare)(?: it| them)?)?',
    'zubereitung|anleitung|(?:arbeits|zubereitungs)?schritte|(?:und )?so (?:gehts|wirds gemacht)',
    '(?:la )?preparation|(?:les )?etapes|methode|realisation',
    '(?:modo de )?preparacion|elaboracion|instrucciones|pasos|procedimiento|paso a paso',
    'preparazione|procedimento|istruzioni|metodo',
    'modo de (?:preparo|fazer|preparacao)|preparo|preparacao|instrucoes|passo a passo',
    'bereiding(?:swijze)?|werkwijze|instructies|stappen|zo maak je het',
  ],
  notes: [
    '(?:recipe |cooks |chefs |my )?(?:notes?|tips?)|(?:notes|tips) (?:and )?(?:tips|notes|tricks)|variations?|substitutions|storage|serving suggestions?|(?:special )?equipment|tools|nutrition(?:al)?(?: facts| info| information)?(?: per serving)?|(?:\\d+ )?(?:comments|reviews)|leave a (?:comment|reply)|(?:did you make|tried) this recipe',
    'notizen|hinweise?|anmerkungen|tipps?|nahrwerte(?: pro portion)?',
    'remarques?|astuces?|conseils?|ustensiles',
    'notas?|consejos?',
    'consigli|conservazione',
    'dicas?|observacoes',
    'notities|opmerkingen|voedingswaarden?',
  ],
};

// "Ingredients for the sauce", "Zutaten für 4 Personen", "Ingredients (serves 4)", "Ingredients 1x 2x 3x"
const QUALIFIER = '(?:(?:for|fur|pour|para|per|voor|serves|makes)(?: \\S+){1,6}|(?:\\d+ [a-z]+ ?){1,4})';
const HOW_TO_MAKE_DISH = createExactPattern(['how to make(?: \\S+){1,7}']);

const SECTION_PATTERNS = (['ingredients', 'steps', 'notes'] as const).map((section) => ({
  section,
  name: createExactPattern(SECTION_NAMES[section]),
  qualifiedName: createExactPattern([`(?:${SECTION_NAMES[section].join('|')}) ${QUALIFIER}`]),
}));

/** Returns the section that the phrase key `key` names with no further words, or null. */
export function findNamedSection(key: string): Section | null {
  return SECTION_PATTERNS.find(({ name }) => name.test(key))?.section ?? null;
}

/** Returns the section that `line` opens, or null when it is not a section heading. */
export function findHeadingSection(line: TextLine): Section | null {
  if (/[^.]\.$/.test(line.text)) return null;
  if (line.listKind === 'number' && line.headingLevel === null && !line.isEmphasized) return null;
  const namedSection = findNamedSection(line.key);
  if (namedSection !== null || line.listKind !== null) return namedSection;
  if (HOW_TO_MAKE_DISH.test(line.key)) return 'steps';
  // "Preparation: 10 min" is a time, "Process for 2 minutes" a step and "You need 2 eggs" an ingredient.
  if (/\d (?:h|min|sec|hour|hr|std)|need \d/.test(line.key)) return null;
  const section = SECTION_PATTERNS.find(({ qualifiedName }) => qualifiedName.test(line.key))?.section;
  return section === undefined || section === 'notes' ? null : section;
}

/** Returns the section that `text` names before its first colon, as in "Method: Mix well", or null. */
export function findLabelSection(text: string): Section | null {
  const colonIndex = text.indexOf(':');
  return colonIndex === -1 ? null : findNamedSection(createPhraseKey(text.slice(0, colonIndex)));
}
