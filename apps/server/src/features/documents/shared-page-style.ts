import type { Brand } from '@airline/domain/airline';

/** The pass keeps its colours in dark mode, since a scanner needs black on white. Only the page around it changes. */
export function sharedPageStyle({ colors }: Brand): string {
  return `
* { box-sizing: border-box; margin: 0; }
body {
  --ground: #f2f4f8; --ink: #101828; --line: #c5cddb;
  padding: 12px; background: var(--ground); color: var(--ink); overflow-wrap: anywhere;
  font: 1rem/1.3 system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif; font-variant-numeric: tabular-nums;
}
@media screen and (prefers-color-scheme: dark) { body { --ground: #05080f; --ink: #eef2f8; --line: #46536b; } }
main, footer { max-width: 26rem; margin-inline: auto; }
article { border-radius: 20px; overflow: hidden; print-color-adjust: exact; box-shadow: 0 0 0 1px #8090b033; }
header, .flight { background: ${colors.primary}; color: #fff; }
header { display: flex; align-items: center; gap: 8px; padding: 14px 20px; }
header img { height: 24px; }
h1 { margin-left: auto; font-size: .875rem; font-weight: 500; }
.flight { padding: 0 20px 14px; }
.route { display: flex; gap: 16px; margin-bottom: 12px; font-size: .875rem; }
.route b { display: block; font-size: 1.5rem; line-height: 1.15; }
.route hr { flex: 1; margin-top: .85rem; border: 0; border-top: 2px dotted ${colors.accent}; }
.route p:last-child { text-align: right; }
dt { font-size: .75rem; font-weight: 500; letter-spacing: .04em; text-transform: uppercase; opacity: .75; }
dd { font-weight: 700; }
.large { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 8px 16px; }
.large dd { font-size: 2rem; line-height: 1.1; }
.large div:last-child { text-align: right; }
.stub { padding: 14px 20px 20px; background: #fff; color: #101828; }
h2 { font-size: 1.125rem; text-align: center; }
.stub svg { display: block; width: min(100%, 264px, 44vh); margin: 0 auto 8px; }
.fast-track {
  width: fit-content; margin: 6px auto 0; padding: 2px 12px; border-radius: 99px;
  background: ${colors.primary}; color: #fff; font-size: .8125rem; font-weight: 700;
}
.invalid { margin: 14px 0 20px; padding: 16px; border-radius: 12px; background: #fef0ee; color: #912018; text-align: center; }
.failure { padding: 12px 20px; background: #fef0ee; color: #912018; }
.invalid b { display: block; font-size: 1.25rem; }
.small { display: grid; grid-template-columns: repeat(auto-fit, minmax(5.5rem, 1fr)); gap: 12px 8px; }
.ended { padding: 32px 20px; text-align: center; }
.ended h2 { margin-bottom: 8px; }
nav { display: grid; gap: 10px; margin-top: 16px; text-align: center; }
a { color: inherit; }
nav a { padding: 14px; border: 1px solid var(--line); border-radius: 14px; font-weight: 600; text-decoration: none; }
nav a:active { opacity: .7; }
nav .wallet { background: #000; color: #fff; }
nav p, footer { font-size: .875rem; }
footer { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 20px; }
footer a { padding: 14px 0; }
@media print { body { --ground: #fff; } nav { display: none; } }
`;
}
