export * from './brief';
export * from './comparison';
export * from './dayPart';
export * from './flows';
export * from './gauges';
export * from './runs';
