import { rotateThroughTiles } from './images.js';

await rotateThroughTiles(JSON.parse(process.argv[2]));
