# Compiles the iOS app with its widget, and the Android app. Nothing is signed for a store.
name: Phones

on:
  workflow_dispatch:
    inputs:
      configuration:
        description: Debug uses the demo town. Release needs a national dataset.
        type: choice
        options: [Debug, Release]
        default: Debug

permissions:
  contents: read

env:
  EXPO_NO_TELEMETRY: '1'
  CONFIGURATION: ${{ inputs.configuration }}
  SUNNY_BUNDLE_ID: ${{ vars.SUNNY_BUNDLE_ID }}
  SUNNY_APPLE_TEAM_ID: ${{ vars.SUNNY_APPLE_TEAM_ID }}
  SUNNY_PUBLIC_URL: ${{ vars.SUNNY_PUBLIC_URL }}

jobs:
  build:
    name: ${{ matrix.platform }}
    strategy:
      fail-fast: false
      matrix:
        include:
          - { platform: ios, runner: macos-26 }
          - { platform: android, runner: ubuntu-latest }
    runs-on: ${{ matrix.runner }}
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
        with:
          persist-credentials: false
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        if: matrix.platform == 'android'
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci

      - name: Build the demo town
        if: inputs.configuration == 'Debug'
        env:
          SUNNY_OFFLINE: '1'
        run: npm run -s dataset -- ensure --out apps/mobile/generated/dataset.json

      - name: Fetch the dataset from SUNNY_DATASET
        if: inputs.configuration == 'Release' && vars.SUNNY_DATASET != ''
        env:
          SUNNY_DATASET: ${{ vars.SUNNY_DATASET }}
        run: npm run eas-build-pre-install --workspace @sunny/mobile

      - name: Fetch the dataset that this repository published
        if: inputs.configuration == 'Release' && vars.SUNNY_DATASET == ''
        env:
          GH_TOKEN: ${{ github.token }}
        run: gh release download dataset --pattern dataset.json --dir apps/mobile/generated

      - name: Write the native project
        working-directory: apps/mobile
        run: npx expo prebuild --no-install --platform ${{ matrix.platform }}

      - name: Compile the app and the widget
        if: matrix.platform == 'ios'
        working-directory: apps/mobile/ios
        run: |
          pod install
          xcodebuild build -quiet -workspace SunnyTerraces.xcworkspace -scheme SunnyTerraces \
            -configuration "$CONFIGURATION" -destination 'generic/platform=iOS' \
            -derivedDataPath build/derived CODE_SIGNING_ALLOWED=NO
          app="build/derived/Build/Products/$CONFIGURATION-iphoneos/SunnyTerraces.app"
          ls "$app"/PlugIns/SunnyWidget.appex/timeline/{script.js,index.json}

      - name: Compile the app
        if: matrix.platform == 'android'
        working-directory: apps/mobile/android
        run: ./gradlew ":app:assemble$CONFIGURATION" -PreactNativeArchitectures=arm64-v8a

      - uses: actions/upload-artifact@v4
        if: matrix.platform == 'android' && inputs.configuration == 'Release'
        with:
          name: android-apk
          path: apps/mobile/android/app/build/outputs/apk/release/*.apk
          if-no-files-found: error
