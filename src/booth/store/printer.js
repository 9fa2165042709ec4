// SCAFFOLD(phone)
import { createSlice } from '@reduxjs/toolkit'

export const printerSlice = createSlice({ name: 'printer', initialState: {}, reducers: {} })
