module.exports = function configure(api) {
  const testing = api.env("test");
  return {
    presets: ["babel-preset-expo"],
    plugins: [
      "./plugins/inlineIcons",
      "react-native-paper/babel",
      ...(testing ? ["@babel/plugin-transform-dynamic-import"] : []),
    ],
  };
};
