export * from './csvExports.js';
export * from './jsonExport.js';
