import { type Box, createSpacer, stackBoxes } from "./boxes";

/** A box that is never split between pages. With a heading, it must fit on an empty page. */
export interface Block extends Box {
  /** Omitted at the top of a page and after a heading. */
  gapBefore: number;
  startsPage?: boolean;
  /** Replaces the section's heading if this block is the first on its page. */
  continuationHeading?: Box;
}

export interface Section {
  heading: Box;
  blocks: Block[];
}

/** Fills pages of `pageHeight` in order. A heading stays with the next block, and repeats on each new page. */
export function paginateSections(sections: readonly Section[], pageHeight: number): Box[] {
  const pages: Box[][] = [];
  let remainingHeight = 0;
  for (const { heading, blocks } of sections) {
    for (const [index, block] of blocks.entries()) {
      const addition = stackBoxes([createSpacer(block.gapBefore), ...(index === 0 ? [heading] : []), block]);
      const page = pages.at(-1);
      if (page && !block.startsPage && addition.height <= remainingHeight) {
        page.push(addition);
        remainingHeight -= addition.height;
      } else {
        const opening = stackBoxes([block.continuationHeading ?? heading, block]);
        pages.push([opening]);
        remainingHeight = pageHeight - opening.height;
      }
    }
  }
  return pages.map((boxes) => stackBoxes(boxes));
}
