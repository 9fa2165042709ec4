// SCAFFOLD(crate)
import { createSlice } from '@reduxjs/toolkit'

export const editQueueSlice = createSlice({ name: 'editQueue', initialState: {}, reducers: {} })
