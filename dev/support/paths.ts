import path from 'node:path';

export const repositoryRoot = path.resolve(__dirname, '../..');
