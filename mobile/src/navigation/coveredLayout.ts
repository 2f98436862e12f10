// A phone's stack keeps covered screens laid out. Only the browser needs help.
export {};
