/** V8 takes longer to optimise the embedded database's code than a test takes to run it as it is. */
export const QUICK_WASM = ['--no-wasm-dynamic-tiering', '--no-wasm-tier-up'];
