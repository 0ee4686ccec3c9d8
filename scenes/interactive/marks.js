"worklet";
// Where and when the latest few touches landed. When the pool is full, the oldest gives way.

const LONG_AGO = -100;

export function createMarks(capacity) {
  const items = [];
  for (let i = 0; i < capacity; i++) items.push({ x: 0, y: 0, at: LONG_AGO });
  return { items, next: 0 };
}

export function leaveMark(marks, x, y, time) {
  const mark = marks.items[marks.next];
  marks.next = (marks.next + 1) % marks.items.length;
  mark.x = x;
  mark.y = y;
  mark.at = time;
}
