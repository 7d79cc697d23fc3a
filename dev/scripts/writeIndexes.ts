import {writeFileSync} from 'node:fs';

import config from '../../firestore.indexes.json';
import {listRequiredIndexes} from '../backend/requiredIndexes';

const updated = {...config, indexes: listRequiredIndexes()};
writeFileSync('firestore.indexes.json', `${JSON.stringify(updated, null, 2)}\n`);
