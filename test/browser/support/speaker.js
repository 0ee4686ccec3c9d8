import { readFileSync } from "node:fs";
import { runInNewContext } from "node:vm";

// The index names its files through the bundler's `require`, which here just gives their names.
const source = readFileSync("assets/sounds/index.js", "utf8").replaceAll("export ", "");
const EFFECTS = runInNewContext(`${source}; EFFECTS`, { require: String });

function nameOf({ src, currentTime }) {
  const [, file] = /([\w-]+)\.(\w+\.)?mp3/.exec(decodeURIComponent(src));
  const clips = Object.entries(EFFECTS[file.replace("effects-", "")]?.clips ?? {});
  return clips.find(([, [start]]) => Math.abs(start - currentTime) < 0.2)?.[0] ?? file;
}

/** From now on, notes what the browser is asked to play, and how often to vibrate. */
export async function listen(page) {
  const log = await page.evaluateHandle(() => {
    const noted = { plays: [], buzzes: 0 };
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      noted.plays.push({ src: this.src, currentTime: this.currentTime });
      return play.call(this);
    };
    navigator.vibrate = () => noted.buzzes++;
    return noted;
  });
  return {
    /** Effects by their names, and anything else by its file's. */
    heard: async () => (await log.jsonValue()).plays.map(nameOf),
    buzzes: async () => (await log.jsonValue()).buzzes,
  };
}
