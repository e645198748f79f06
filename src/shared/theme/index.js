export * from './surfaceStyles';
export * from './textStyles';
export * from './tokens';
