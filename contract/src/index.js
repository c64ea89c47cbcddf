export * from './limits.js';
export * from './records.js';
export * from './resolve.js';
export * from './searchQuery.js';
export * from './text.js';
export * from './upcoming.js';
export * from './venueTime.js';
