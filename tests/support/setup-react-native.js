// React Native defines `self` at run time. Without it zrender reads `navigator`, which Node 20 lacks.
globalThis.self ??= globalThis;
