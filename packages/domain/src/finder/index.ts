export * from './call-marks';
export * from './search';
export * from './widening';
