// Puts fakes in place of the native libraries.
