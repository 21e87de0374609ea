import { palettes } from './tokens'

function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)]
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each(['light', 'dark'] as const)('the %s palette', (scheme) => {
  const colors = palettes[scheme]
  const textColors = Object.entries(colors).filter(([name]) => /^(text|accent|danger)/.test(name))

  it.each(['surface', 'chrome', 'inset'] as const)('has text contrast of 4.5 on %s', (name) => {
    const failures = textColors.filter(([, color]) => getContrastRatio(color, colors[name]) < 4.5)

    expect(failures).toEqual([])
  })

  it('has text contrast of 4.5 on buttons filled with a text or accent colour', () => {
    const failures = textColors.filter(
      ([, color]) => getContrastRatio(colors.onPrimary, color) < 4.5,
    )

    expect(failures).toEqual([])
  })
})
