import { PRIVACY_SECTIONS } from '@hcs/core/privacy';

const sections = Object.entries(PRIVACY_SECTIONS).map(
  ([title, facts]) => `<h2>${title}</h2>\n<ul>${facts.map((fact) => `<li>${fact}</li>`).join('\n')}</ul>`,
);

export const PRIVACY_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy · Household Cleaning Schedule</title>
<style>
  :root { color-scheme: light dark; --page: #f7fdf9; --card: #fff; --text: #1a1c21; --green: #157739; }
  @media (prefers-color-scheme: dark) { :root { --page: #15221c; --card: #1a1a1a; --text: #fff; --green: #6ee599; } }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; }
  main { max-width: 40rem; margin: auto; padding: 24px; }
  h2 { margin: 32px 0 8px; color: var(--green); font-size: 1.125rem; }
  ul { margin: 0; padding: 12px 16px 12px 36px; border-radius: 18px; background: var(--card); }
  li { margin: 8px 0; }
</style>
<main>
<h1>Privacy</h1>
<p>Household Cleaning Schedule keeps your data on your device unless you share a household.</p>
${sections.join('\n')}
</main>
</html>`;
