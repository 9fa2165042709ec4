// SCAFFOLD(lead)
export default {}
