// firebase-functions writes a debug line for every callable request, through the console.debug
// that it finds when it loads.
console.debug = () => {};
