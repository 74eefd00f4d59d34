import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { renderAsync } from '@resvg/resvg-js';
import type { PlainDate } from '@rotaloom/core/rules/time';
import { describeDate } from '@rotaloom/core/text/messageFormat';
import escapeHtml from 'escape-html';
import PDFDocument from 'pdfkit';

const WIDTH = 842;
const HEIGHT = 595;
const FONT_PATH = createRequire(import.meta.url).resolve(
  'dejavu-fonts-ttf/ttf/DejaVuSerif.ttf',
);
const INK_COLOR = '#1f2937';
const MUTED_COLOR = '#6b7280';
const ACCENT_COLOR = '#155e63';

export interface Certificate {
  issuer: string;
  title: string;
  personName: string;
  expiresOn: PlainDate | null;
}

interface TextLine {
  text: string;
  y: number;
  fontSize: number;
  color: string;
}

function layOutText({
  issuer,
  title,
  personName,
  expiresOn,
}: Certificate): TextLine[] {
  const validity = expiresOn
    ? `Valid until ${describeDate(expiresOn)}`
    : 'No time limit';
  return [
    { text: issuer.toUpperCase(), y: 112, fontSize: 16, color: ACCENT_COLOR },
    { text: title, y: 182, fontSize: 42, color: ACCENT_COLOR },
    {
      text: 'This is to certify that',
      y: 256,
      fontSize: 17,
      color: MUTED_COLOR,
    },
    { text: personName, y: 312, fontSize: 36, color: INK_COLOR },
    {
      text: 'has met the requirements in full.',
      y: 358,
      fontSize: 17,
      color: MUTED_COLOR,
    },
    { text: validity, y: 442, fontSize: 24, color: INK_COLOR },
    {
      text: 'Specimen for the Rotaloom demo agency',
      y: 528,
      fontSize: 11,
      color: MUTED_COLOR,
    },
  ];
}

export async function drawCertificatePdf(
  certificate: Certificate,
): Promise<File> {
  const pdf = new PDFDocument({
    size: [WIDTH, HEIGHT],
    margin: 0,
    font: FONT_PATH,
  });
  pdf
    .rect(28, 28, WIDTH - 56, HEIGHT - 56)
    .lineWidth(5)
    .stroke(ACCENT_COLOR);
  for (const { text, y, fontSize, color } of layOutText(certificate))
    pdf
      .fontSize(fontSize)
      .fillColor(color)
      .text(text, 0, y, { align: 'center', baseline: 'alphabetic' });
  pdf.end();
  return new File([await buffer(pdf)], 'certificate.pdf');
}

export async function drawCertificatePng(
  certificate: Certificate,
): Promise<File> {
  const textElements = layOutText(certificate).map(
    ({ text, y, fontSize, color }) =>
      `<text x="50%" y="${y}" font-size="${fontSize}" fill="${color}">${escapeHtml(text)}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}" font-family="DejaVu Serif" text-anchor="middle">
    <rect width="100%" height="100%" fill="#fbf8f0"/>
    <g fill="none" stroke="${ACCENT_COLOR}">
      <rect x="28" y="28" width="${WIDTH - 56}" height="${HEIGHT - 56}" stroke-width="5"/>
      <rect x="39" y="39" width="${WIDTH - 78}" height="${HEIGHT - 78}"/>
      <path d="M92 496c18-52 30-46 22-10s22-34 28-12 16-16 26-4 22-2 40-8M84 508h140" stroke-width="1.5"/>
    </g>
    <circle cx="706" cy="474" r="46" fill="#c9a24b" stroke="#c9a24b" stroke-width="9" stroke-dasharray="6 4.3"/>
    <path d="M686 474l14 14 27-29" fill="none" stroke="#fbf8f0" stroke-width="7"/>
    ${textElements.join('')}
  </svg>`;
  const image = await renderAsync(svg, {
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false },
  });
  return new File([new Uint8Array(image.asPng())], 'certificate.png');
}
