// SCAFFOLD(crate)
export default {}
