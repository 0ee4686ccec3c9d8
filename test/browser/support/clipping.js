/**
 * Runs in the page. Lists text that is cut short or broken in mid-word, or that sticks out of the
 * window or of the box that holds it, and controls that are too small for a thumb.
 */
export function findLayoutFaults() {
  const SLACK = 1.5;
  const LEAST_TARGET = 44;
  const faults = [];
  const top =
    [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.getElementById("root");
  const isShown = (element) => element.checkVisibility() && !element.closest("[aria-hidden=true]");

  const texts = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: holder, data } = texts.currentNode;
    if (!isShown(holder) || !data.trim()) continue;
    const range = document.createRange();
    for (const { 0: word, index } of data.matchAll(/\p{L}+/gu)) {
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (range.getClientRects().length > 1) faults.push(`"${word}" is broken`);
    }
    range.selectNodeContents(texts.currentNode);
    const text = range.getBoundingClientRect();
    // A space at the end of a line hangs outside it.
    const hang = parseFloat(getComputedStyle(holder).fontSize) / 4;
    let scrolls = false;
    let floats = false;
    for (let box = holder; box !== null; box = box.parentElement) {
      const { overflowX, overflowY, display, position } = getComputedStyle(box);
      if (overflowX === "auto") break;
      const { left, right, bottom, width } = box.getBoundingClientRect();
      if (display === "contents" || width === 0) continue;
      scrolls ||= overflowY === "auto";
      const holds = !floats || overflowX !== "visible";
      floats ||= position === "absolute";
      const wide = holds && (text.left < left - SLACK || text.right > right + hang);
      const tall = !scrolls && overflowY !== "visible" && text.bottom > bottom + hang;
      if (wide || tall) {
        faults.push(`"${data}" does not fit`);
        break;
      }
    }
  }

  const roles = "[role=button],[role=radio],[role=switch],[role=checkbox],[role=tab],input";
  for (const control of [...top.querySelectorAll(roles)].filter(isShown)) {
    // Seven days in a row cannot each be that wide on the smallest phone.
    const width = control.ariaPressed === null ? control.offsetWidth : Infinity;
    if (Math.min(width, control.offsetHeight) < LEAST_TARGET) {
      faults.push(`"${control.ariaLabel}" is too small`);
    }
  }
  return faults;
}
