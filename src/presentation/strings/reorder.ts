export const reorderStrings = {
  list: {
    moveToStart: 'Move to top',
    moveEarlier: 'Move up',
    moveLater: 'Move down',
    moveToEnd: 'Move to bottom',
  },
  photoGrid: {
    moveToStart: 'Use as cover',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    moveToEnd: 'Move to end',
  },
  formatHandleLabel: (itemLabel: string): string => `Reorder ${itemLabel.toLowerCase()}`,
  formatMoved: (position: number): string => `Moved to position ${position}`,
  dragTip: 'You can also touch and hold, then drag.',
};
