import { isSignOff } from './metadata-lines';
import { findHeadingSection, findNamedSection } from './section-headings';
import type { Section, TextLine } from './text-line';

/** A section heading with the lines up to the next one. The text before the first heading has none. */
export interface Block {
  heading: TextLine | null;
  section: Section;
  lines: TextLine[];
}

function isIngredientList(block: Block): boolean {
  const amountCount = block.lines.filter((line) => line.hasAmount).length;
  return block.section === 'ingredients' && amountCount > block.lines.length / 4;
}

/**
 * A blog post often discusses the ingredients and the method under the same headings as the recipe card
 * that follows it. The discussion gives no amounts, and its blocks become notes.
 */
function demoteArticleBlocks(blocks: Block[]): Block[] {
  const cardIndex = blocks.findIndex(isIngredientList);
  const cardHeading = blocks[cardIndex]?.heading;
  const hasCardSteps = blocks.slice(cardIndex).some((block) => block.section === 'steps');
  // "Ingredients for the sauce" starts a further part of the recipe, not a card.
  if (!cardHeading || !hasCardSteps || /^\S+ for /.test(cardHeading.key)) return blocks;
  return blocks.map((block, index) => (index < cardIndex ? { ...block, section: 'notes' } : block));
}

/** True when `heading`, which names `section`, is only a line within the last of `blocks`. */
function isNestedHeading(
  heading: TextLine,
  section: Section,
  nextLine: TextLine | undefined,
  blocks: Block[],
): boolean {
  const block = blocks.at(-1);
  if (!block?.heading) return false;
  // "Storage:" between steps 4 and 5
  if (block.section === 'steps' && (nextLine?.listNumber ?? 1) > 1) return true;
  // "Preparation:" under "Steps"
  if (block.section === section) return section !== 'ingredients';
  // "How to make it vegan" in the notes after the steps
  const isInFinalNotes = block.section === 'notes' && blocks.at(-2)?.section === 'steps';
  return isInFinalNotes && section === 'steps' && findNamedSection(heading.key) === null;
}

/** Splits `lines` at each section heading and at the sign-off of a message. */
export function splitBlocks(lines: TextLine[]): Block[] {
  const blocks: Block[] = [{ heading: null, section: 'notes', lines: [] }];
  lines.forEach((line, index) => {
    const section = isSignOff(line) ? 'notes' : findHeadingSection(line);
    if (section === null || isNestedHeading(line, section, lines[index + 1], blocks)) {
      blocks.at(-1)?.lines.push(line);
    } else {
      blocks.push({ heading: line, section, lines: [] });
    }
  });
  return demoteArticleBlocks(blocks);
}
