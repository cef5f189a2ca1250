import type { Brand } from '@airline/domain/airline';
import type { Language } from '@airline/domain/language';
import { passFace, type PassFace, type PassField, type RouteEnd } from '@airline/domain/pass-face';
import type { Pass } from '@airline/domain/pass';
import { qrCode } from '@airline/domain/qr-code';
import type { WalletKind } from '@airline/domain/wallets';
import { logoDataUrl } from '../wallet/index.ts';
import { DOCUMENT_WORDS } from './words.ts';

export const STYLE_SHEET_PATH = '/shared/pass.css';

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
}

function page(brand: Brand, language: Language, title: string, card: string, below: string): string {
  const { phone, email } = brand.contact;
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="robots" content="noindex">
<title>${escaped(`${title} · ${brand.name}`)}</title>
<link rel="icon" href="${logoDataUrl(brand)}">
<link rel="stylesheet" href="${STYLE_SHEET_PATH}">
</head>
<body>
<main>
<article>
<header><img src="${logoDataUrl(brand)}" alt=""><b>${escaped(brand.name)}</b><h1>${escaped(title)}</h1></header>
${card}
</article>
${below}
</main>
<footer><a href="tel:${escaped(phone.replace(/\s/g, ''))}">${escaped(phone)}</a><a href="mailto:${escaped(email)}">${escaped(email)}</a></footer>
</body>
</html>
`;
}

function fields(kind: string, list: (PassField | null)[]): string {
  const items = list.flatMap((field) =>
    field ? `<div><dt>${escaped(field.label)}</dt><dd>${escaped(field.value)}</dd></div>` : [],
  );
  return `<dl class="${kind}">${items.join('')}</dl>`;
}

function routeEnd({ code, city, time, formerTime }: RouteEnd): string {
  return `<p><b>${code}</b>${escaped(city)}<br>${formerTime ? `<s>${formerTime}</s> ` : ''}${time}</p>`;
}

function barcode({ label, data }: NonNullable<PassFace['barcode']>): string {
  const { size, path } = qrCode(data);
  return `<svg role="img" aria-label="${label}" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><rect width="${size}" height="${size}" fill="#fff"/><path d="${path}"/></svg>`;
}

/** Every link on the page carries the page's own token, so revoking it ends them all. */
export function sharedPassPage(
  pass: Pass,
  visit: { brand: Brand; language: Language; path: string; wallet: WalletKind | null; failed: boolean },
): string {
  const { brand, language, path, wallet, failed } = visit;
  const face = passFace(pass, language);
  const words = DOCUMENT_WORDS[language];
  const card = `<section class="flight">
<div class="route">${routeEnd(face.origin)}<hr>${routeEnd(face.destination)}</div>
${fields('large', [face.gate, face.seat, face.boarding])}
</section>
<section class="stub">
<h2>${escaped(face.passenger.value)}</h2>
${face.fastTrack && face.barcode ? `<p class="fast-track">${face.fastTrack}</p>` : ''}
${face.barcode ? barcode(face.barcode) : ''}
${face.invalid ? `<p class="invalid"><b>${face.invalid.title}</b>${face.invalid.text} ${words.askTheSender}</p>` : ''}
${fields('small', [face.flight, face.date, face.terminal, face.bookingRef, face.sequence, face.checkedBags, face.operatedBy])}
</section>`;
  const actions = `<nav>
${wallet ? `<a class="wallet" href="${path}/${wallet}">${words.addToWallet[wallet]}</a>` : ''}
<a href="${path}/pdf">${words.print}</a>
<p>${words.keepACopy}</p>
</nav>`;
  const failure = failed ? `<p class="failure" role="alert">${words.notSaved}</p>` : '';
  return page(brand, language, face.title, failure + card, face.invalid ? '' : actions);
}

export function endedLinkPage(brand: Brand, language: Language, title: string): string {
  const words = DOCUMENT_WORDS[language];
  const card = `<section class="stub ended"><h2>${words.linkEnded}</h2><p>${words.linkEndedWhy}</p></section>`;
  return page(brand, language, title, card, '');
}
