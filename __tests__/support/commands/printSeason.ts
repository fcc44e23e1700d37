import { loadSeason } from '../../../scripts/season/loadSeason';

console.log(JSON.stringify(loadSeason(process.argv[2]!)));
