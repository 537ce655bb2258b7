// A browser runs nothing without a screen.
export {};
