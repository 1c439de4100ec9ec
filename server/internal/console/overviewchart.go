package console

import "sanpoint.app/server/internal/report"

// stepChartScale makes both the top and the middle of the axis a whole number of thousands.
const stepChartScale = 2000

// stepChart is the monthly averages as bars. It has no bars when no month has an average.
type stepChart struct {
	// Ticks are the axis labels from the top down.
	Ticks []int
	Bars  []stepChartBar
}

type stepChartBar struct {
	report.MonthlySteps
	// TopPercent is the distance of the bar's top from the top of the axis.
	TopPercent float64
}

func newStepChart(months []report.MonthlySteps) stepChart {
	axisMax := 0
	for _, month := range months {
		axisMax = max(axisMax, (month.Average+stepChartScale-1)/stepChartScale*stepChartScale)
	}
	if axisMax == 0 {
		return stepChart{}
	}
	chart := stepChart{Ticks: []int{axisMax, axisMax / 2, 0}}
	for _, month := range months {
		chart.Bars = append(chart.Bars, stepChartBar{MonthlySteps: month, TopPercent: 100 - 100*float64(month.Average)/float64(axisMax)})
	}
	return chart
}
