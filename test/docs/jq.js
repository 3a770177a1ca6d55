// jq's command line on its WebAssembly build, so that the tests need no jq on the machine.
import { argv, stdin, stdout } from 'node:process';
import { json } from 'node:stream/consumers';
import { raw } from 'jq-wasm';

stdout.write(`${await raw(await json(stdin), argv.at(-1), argv.slice(2, -1))}\n`);
