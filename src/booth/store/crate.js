// SCAFFOLD(crate)
import { createSlice } from '@reduxjs/toolkit'

export const crateSlice = createSlice({ name: 'crate', initialState: {}, reducers: {} })
