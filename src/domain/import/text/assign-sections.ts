import { inferSections } from './infer-sections';
import { isInstruction } from './instruction-wording';
import { joinWrappedLines } from './join-wrapped-lines';
import { isLongSentence } from './line-shape';
import { isMetadataLine } from './metadata-lines';
import { createExactPattern } from './phrase-pattern';
import { findNamedSection } from './section-headings';
import { splitBlocks, type Block } from './split-blocks';
import { formatSubheading, markStepTitles } from './subheadings';
import { groupLines, type AssignedLine, type Section, type TextLine } from './text-line';

const PLAIN_NOTES_HEADING = createExactPattern(['(?:recipe )?notes?|notizen|remarques|notas|notities']);

function isPlainNotesHeading(heading: TextLine | null): boolean {
  return heading !== null && PLAIN_NOTES_HEADING.test(heading.key);
}

function assignToNotes(line: TextLine): AssignedLine {
  return { ...line, section: 'notes' };
}

/** A heading that only names its section is dropped. Any other is kept as a subheading or a note. */
function assignHeading({ heading, section }: Block): AssignedLine[] {
  if (heading === null || isPlainNotesHeading(heading)) return [];
  if (section !== 'notes' && findNamedSection(heading.key) !== null) return [];
  if (section === 'notes' || /\d|^how to/.test(heading.key)) return [assignToNotes(heading)];
  return [{ ...heading, text: formatSubheading(heading), section }];
}

/** Moves to notes the prose within a marked ingredient list and the remarks after a marked step list. */
function separateRemarks(sectionLines: AssignedLine[]): AssignedLine[] {
  const lastItemIndex = sectionLines.findLastIndex((line) => line.listKind !== null);
  const itemCount = sectionLines.filter((line) => line.listKind !== null).length;
  const isMarkedList = itemCount > 0 && itemCount >= lastItemIndex / 2;
  if (!isMarkedList) return sectionLines;
  const remarksIndex = sectionLines.findIndex(
    (line, index) => index > lastItemIndex && !isInstruction(line.key),
  );
  return sectionLines.map((line, index) => {
    const isRemark =
      line.section === 'steps'
        ? remarksIndex !== -1 && index >= remarksIndex
        : line.listKind === null && !line.hasAmount && isLongSentence(line);
    return isRemark ? assignToNotes(line) : line;
  });
}

function assignBlockLines(block: Block, otherSections: Section[]): AssignedLine[] {
  if (block.section === 'notes' && otherSections.length === 0) return block.lines.map(assignToNotes);
  const lines = joinWrappedLines(markStepTitles(block.lines));
  const contentLines = lines.filter((line) => !isMetadataLine(line));
  const inferredLines = inferSections(contentLines, block.section, otherSections);
  const assignedLines = groupLines(
    inferredLines,
    (line, _index, [first]) => line.section !== first.section,
  ).flatMap(separateRemarks);
  const assignments = new Map(contentLines.map((line, index) => [line, assignedLines[index]]));
  return lines.map((line) => assignments.get(line) ?? assignToNotes(line));
}

/** Returns the sections that can start within `block` without a heading. */
function listOtherSections(block: Block, nextBlocks: Block[], knownSections: Set<Section>): Section[] {
  switch (block.section) {
    case 'ingredients':
      return nextBlocks.find(({ section }) => section !== 'notes')?.section === 'steps' ? [] : ['steps'];
    case 'steps':
      return ['ingredients'];
    case 'notes':
      if (isPlainNotesHeading(block.heading)) return [];
      if (nextBlocks.some(({ section }) => section === 'ingredients')) return [];
      return (['ingredients', 'steps'] as const).filter((section) => !knownSections.has(section));
  }
}

/** Assigns each of `lines` to a section: by the headings where they exist, and otherwise by inference. */
export function assignSections(lines: TextLine[]): AssignedLine[] {
  const blocks = splitBlocks(lines);
  const knownSections = new Set(blocks.map((block) => block.section));
  return blocks.flatMap((block, index) => {
    // Two blocks suffice, because notes under consecutive headings form one block.
    const nextBlocks = blocks.slice(index + 1, index + 3);
    const assignedLines = assignBlockLines(block, listOtherSections(block, nextBlocks, knownSections));
    assignedLines.forEach((line) => knownSections.add(line.section));
    return [...assignHeading(block), ...assignedLines];
  });
}
