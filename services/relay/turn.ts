/** This phone's place in the crowd, for the rules in `domain/refresh`. */
export const TURN = Math.random();
