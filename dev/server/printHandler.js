const { json } = require("node:stream/consumers");

const { chromium } = require("playwright-core");

const { findChromium } = require("./findChromium");

const PRINT_PATH = "/print";
const POINTS_PER_INCH = 72;
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The host check also rejects a DNS name that was rebound to the loopback address. */
function isSameOriginPost({ method, headers }) {
  return method === "POST" && LOOPBACK_HOST.test(headers.host) && headers.origin === `http://${headers.host}`;
}

async function renderPdf({ html, widthPt, heightPt }) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route("**/*", (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({
      width: `${widthPt / POINTS_PER_INCH}in`,
      height: `${heightPt / POINTS_PER_INCH}in`,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

async function handlePrint(request, response) {
  if (!isSameOriginPost(request)) {
    response.writeHead(403).end(`${PRINT_PATH} accepts only same-origin POST requests.`);
    return;
  }
  try {
    const pdf = await renderPdf(await json(request));
    response.writeHead(200, { "Content-Type": "application/pdf" }).end(pdf);
  } catch (error) {
    response.writeHead(500, { "Content-Type": "text/plain" }).end(String(error));
  }
}

/** Wraps `middleware` so that a POST of `{ html, widthPt, heightPt }` to PRINT_PATH responds with a PDF. */
function withPrintHandler(middleware) {
  return (request, response, next) =>
    request.url === PRINT_PATH ? handlePrint(request, response) : middleware(request, response, next);
}

module.exports = { withPrintHandler };
