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
  if (!cardHeading || !hasCardSteps || /^\S+ for /.test(cardHeading.key)) return blocks;
  return blocks.map((block, index) => (index < cardIndex ? { ...block, section: 'notes' } : block));
}

/** Splits `lines` at each section heading and at the sign-off of a message. */
export function splitBlocks(lines: TextLine[]): Block[] {
  let block: Block = { heading: null, section: 'notes', lines: [] };
  const blocks = [block];
  lines.forEach((line, index) => {
    const section = isSignOff(line) ? 'notes' : findHeadingSection(line);
    // "Storage:" between steps 4 and 5, and "Preparation:" directly under "Steps", are subheadings.
    const interruptsNumbering = (lines[index + 1]?.listNumber ?? 1) > 1 && block.section === 'steps';
    const repeatsSection = block.heading !== null && block.section === section && section !== 'ingredients';
    // In the notes after the steps, "How to make it vegan" is a note.
    const isNoteTopic =
      block.section === 'notes' &&
      blocks.at(-2)?.section === 'steps' &&
      findNamedSection(line.key) === null &&
      section === 'steps';
    if (section === null || interruptsNumbering || repeatsSection || isNoteTopic) {
      block.lines.push(line);
    } else {
      block = { heading: line, section, lines: [] };
      blocks.push(block);
    }
  });
  return demoteArticleBlocks(blocks);
}
