// SCAFFOLD(shelf)
export default {}
