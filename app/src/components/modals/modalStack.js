import {createContext} from 'react';
import {createObservable} from '../../utils/observable';

/** What ModalHost shows, topmost last: {id, kind: 'sheet' | 'dialog', label, element, onClose}. */
export const modalStack = createObservable([]);

/** Inside the modal, whether it has finished arriving. */
export const ModalHasArrived = createContext();

let lastId = 0;
export const nextModalId = () => ++lastId;

export function putModal(entry) {
  const stack = modalStack.get();
  modalStack.set(
    stack.some(({id}) => id === entry.id)
      ? stack.map(old => (old.id === entry.id ? entry : old))
      : [...stack, entry],
  );
}

export function removeModal(id) {
  modalStack.set(modalStack.get().filter(entry => entry.id !== id));
}

export function dismissModals() {
  modalStack.get().forEach(entry => entry.onClose());
  modalStack.set([]);
}
