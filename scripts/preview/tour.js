import { parentAt } from "./parent.js";
import { picture } from "./pictures.js";

const SETTLE_MS = 450;

/** Runs in the page: no sheet is still on its way up. */
function sheetHasRisen() {
  const content = document.querySelector(
    "[role=dialog] div[tabindex='0']:not([role])",
  )?.parentElement;
  return !content || content.getBoundingClientRect().bottom <= window.innerHeight + 1;
}

function guide(page, look) {
  const parent = parentAt(page);
  const stop = async (name) => {
    await page.waitForTimeout(SETTLE_MS);
    await page.waitForFunction(sheetHasRisen);
    await look(name);
  };
  const open = async (button, name) => {
    await parent.button(button).first().click();
    await stop(name);
  };
  return { parent, stop, open };
}

/** Calls `look(name)` at each screen and sheet that a new parent meets, with nothing in them yet. */
export async function tourFirstDay(page, look, name = "Mila") {
  const { parent, stop, open } = guide(page, look);
  await page.goto("/");
  await parent.field("Baby's name").waitFor();
  await stop("onboarding-baby");
  await open("Continue", "onboarding-problem");
  await parent.field("Baby's name").fill(name);
  await open(/^Birth date/, "date-picker");
  await parent.press("Previous month");
  await parent.press(/^2 /);
  await open("Continue", "onboarding-goal");
  await open("Continue", "onboarding-reminders");
  await open("Skip", "home-new");

  await parent.visit("Scenes");
  await parent.radio("Favourites").click();
  await stop("favourites-empty");
  await parent.visit("History");
  await stop("history-empty");
  await parent.visit("Settings");
  await open(/^Reminders/, "reminders-empty");
  await open("Add reminder", "time-picker");
  await open("Done", "reminders");
  await parent.press("Back");
  await open(/^Photos/, "photos-empty");
  await parent.addPhotos([
    await picture("a.jpg", 800, 600),
    await picture("b.jpg", 600, 800, "#FFA9B8"),
  ]);
  await parent.button("Remove photo 2").waitFor();
  await stop("photos");

  await parent.followLink("scene/just-us");
  await open("End session", "player");
  await parent.openSwitcher();
  await stop("switcher");
  await page.clock.fastForward("05:00");
  await parent.endSession();
  await stop("summary");
  await open("Done", "home-goal-met");
}

/** The same for the screens that six weeks of history fill. */
export async function tourSixWeeks(page, look) {
  const { parent, stop, open } = guide(page, look);
  const visit = async (tab) => {
    await parent.visit(tab);
    await stop(tab.toLowerCase());
  };
  await page.goto("/?sample");
  await visit("Home");
  await visit("Scenes");
  await visit("History");
  await parent.radio("30 days").click();
  await stop("history-month");
  await open("Add session", "session-add");
  await parent.radio("5 minutes").click();
  await open("Back", "discard-question");
  await parent.press("Discard changes");
  await parent.heading(/^Today/).evaluate((heading) => heading.scrollIntoView());
  await stop("history-list");
  await open(/Edit session$/, "session-edit");
  await open("Delete session", "delete-question");
  await open("Delete", "toast");
  await page.clock.fastForward(4000);

  await visit("Milestones");
  await open(/^A Week of Sunshine/, "milestone-card");
  await parent.press("Back");
  await visit("Settings");
  const pages = {
    profile: /edit profile$/,
    goal: /^Daily goal/,
    tips: "Tummy time tips",
    privacy: "Privacy",
    "delete-all": "Delete all data",
  };
  for (const [name, row] of Object.entries(pages)) {
    await open(row, name);
    await parent.press("Back");
  }
}
