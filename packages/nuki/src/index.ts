export * from './ble-transport';
export * from './frame';
export * from './frame-assembler';
export * from './lock-action';
export * from './nearby-lock-error';
export * from './protocol';
