import { scoreSections } from './section-scores';
import { isSubheading } from './subheadings';
import type { AssignedLine, Section, TextLine } from './text-line';

/** The cost of changing section where the layout shows no break. */
const MID_PARAGRAPH_COST = 3;
/** The cost of a further ingredient list after steps, as in a recipe that is written part by part. */
const FURTHER_INGREDIENTS_COST = 8;

/** The last line of a candidate assignment, linked to the lines before it. */
interface PathNode {
  section: Section;
  score: number;
  previous: PathNode | null;
}

function getTransitionCost(from: Section, to: Section, isAtBreak: boolean): number {
  if (from === to) return 0;
  if (to === 'notes') return Infinity;
  if (from === 'steps') return isAtBreak ? FURTHER_INGREDIENTS_COST : Infinity;
  return isAtBreak ? 0 : MID_PARAGRAPH_COST;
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
  const subheadingFlags = lines.map((line, index) => isSubheading(line, lines[index + 1]));
  let paths: PathNode[] = [{ section: initialSection, score: 0, previous: null }];

  lines.forEach((line, index) => {
    const previousLine = lines[index - 1];
    const scores = subheadingFlags[index] ? null : scoreSections(line);
    const changesLayout = line.startsParagraph || line.listKind !== previousLine?.listKind;
    // A subheading belongs to the same section as the line after it.
    const isAtBreak = !subheadingFlags[index - 1] && (changesLayout || scores === null);
    paths = candidateSections.map((section) =>
      findBestPath(
        paths.map((previous) => ({
          section,
          score:
            previous.score +
            (scores?.[section] ?? 0) -
            getTransitionCost(previous.section, section, isAtBreak),
          previous,
        })),
      ),
    );
  });

  const sections = listSections(findBestPath(paths));
  return lines.map((line, index) => ({ ...line, section: sections[index] ?? initialSection }));
}
