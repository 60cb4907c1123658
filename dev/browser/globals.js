// React Native's libraries expect this name.
window.global = window;
