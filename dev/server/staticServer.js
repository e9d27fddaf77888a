// Serves the output of `npm run build:preview` on the loopback port given as the first argument.
const http = require("node:http");
const path = require("node:path");

const serveStatic = require("serve-static");

const { withPrintHandler } = require("./printHandler");

const port = Number(process.argv[2]);
const handleRequest = withPrintHandler(serveStatic(path.resolve(__dirname, "../dist")));

http
  .createServer((request, response) => handleRequest(request, response, () => response.writeHead(404).end()))
  .listen(port, "127.0.0.1");
