// A phone has every screen in its one bundle, so there is nothing to arrange.
export {};
