// Serves an exported browser build on this computer only: node dev/serve.mjs <folder> <port>
import { createServer } from 'node:http';
import sirv from 'sirv';

const [folder, port] = process.argv.slice(2);
createServer(sirv(folder, { single: true, dev: true })).listen(Number(port), '127.0.0.1', () => {
  console.log(`Serving ${folder} at http://127.0.0.1:${port}`);
});
