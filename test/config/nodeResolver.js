// Firestore's Node build listens over gRPC, whose frames the emulator sometimes corrupts
// (github.com/firebase/firebase-tools/issues/8654). Its browser build uses WebChannel, as a phone does.
module.exports = function resolveModule(request, options) {
  const conditions = request === '@firebase/firestore' ? ['browser', 'require', 'default'] : options.conditions;
  return options.defaultResolver(request, { ...options, conditions });
};
