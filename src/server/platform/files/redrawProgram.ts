import { buffer } from 'node:stream/consumers';
import { redrawPhoto } from './redraw';

// The entry of the process that redraws one photo. Its argument is the photo's format.

process.stdout.write(await redrawPhoto(await buffer(process.stdin), process.argv[2]!));
