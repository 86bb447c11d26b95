import { scoreSections } from './section-scores';
import { isExplicitSubheading, isSubheading } from './subheadings';
import type { AssignedLine, Section, TextLine } from './text-line';

// A change of section costs less the more clearly the layout shows a break.
const SAME_PARAGRAPH_COST = 2;
const SAME_MARKER_COST = 1;
const SAME_LIST_COST = 9;
/** The cost of steps that no ingredient list precedes. */
const MISSING_INGREDIENTS_COST = 1.25;
/** The cost of a further ingredient list after steps, as in a recipe that is written part by part. */
const FURTHER_INGREDIENTS_COST = 8;

/** The last line of a candidate assignment, linked to the lines before it. */
interface PathNode {
  section: Section;
  score: number;
  previous: PathNode | null;
}

function getLayoutCost(line: TextLine, previousLine: TextLine | undefined): number {
  if (previousLine === undefined) return 0;
  const hasSameMarker = line.listKind === previousLine.listKind && line.listNumber !== 1;
  if (hasSameMarker && line.listKind !== null && !line.startsParagraph) return SAME_LIST_COST;
  return (line.startsParagraph ? 0 : SAME_PARAGRAPH_COST) + (hasSameMarker ? SAME_MARKER_COST : 0);
}

function getTransitionCost(
  from: Section,
  to: Section,
  line: TextLine,
  previousLine: TextLine | undefined,
): number {
  if (from === 'notes')
    return getLayoutCost(line, previousLine) + (to === 'steps' ? MISSING_INGREDIENTS_COST : 0);
  // Notes are inferred only as an introduction, and the first line under a heading belongs to its section.
  if (to === 'notes' || previousLine === undefined) return Infinity;
  if (to === 'steps') return getLayoutCost(line, previousLine);
  return line.startsParagraph || isExplicitSubheading(line) ? FURTHER_INGREDIENTS_COST : Infinity;
}

function findBestPath(paths: PathNode[]): PathNode {
  return paths.reduce((bestPath, path) => (path.score > bestPath.score ? path : bestPath));
}

function listSections(path: PathNode): Section[] {
  const sections: Section[] = [];
  for (let node = path; node.previous !== null; node = node.previous) sections.push(node.section);
  return sections.reverse();
}

/**
 * Assigns `lines`, which start in `initialSection`, to that section or to one of `otherSections`.
 * The Viterbi algorithm finds the assignment with the highest total score, so an ambiguous line
 * such as "Salt" follows its neighbors.
 */
export function inferSections(
  lines: TextLine[],
  initialSection: Section,
  otherSections: Section[],
): AssignedLine[] {
  const candidateSections = [initialSection, ...otherSections];
  const subheadingFlags = lines.map(isSubheading);
  let paths: PathNode[] = [{ section: initialSection, score: 0, previous: null }];

  lines.forEach((line, index) => {
    const scores = subheadingFlags[index] ? null : scoreSections(line);
    const extendPath = (previous: PathNode, section: Section): PathNode => {
      let score = previous.score + (scores?.[section] ?? 0);
      if (section !== previous.section) {
        // A subheading belongs to the same section as the line after it.
        score -= subheadingFlags[index - 1]
          ? Infinity
          : getTransitionCost(previous.section, section, line, lines[index - 1]);
      }
      return { section, score, previous };
    };
    paths = candidateSections.map((section) => findBestPath(paths.map((path) => extendPath(path, section))));
  });

  const sections = listSections(findBestPath(paths));
  return lines.map((line, index) => ({ ...line, section: sections[index] ?? initialSection }));
}
